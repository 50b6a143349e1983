// A worklet that calls an ordinary function throws on a phone, and works in a browser and in Jest.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {compilerOptions} = require('../../tsconfig.json');

const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];
const WORKLET_HOOKS = /^use(AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue|FrameCallback)$/;
const SHARED_VALUE_METHODS = ['get', 'set'];

/** @type {import('eslint').Rule.RuleModule} */
exports.workletCalls = {
  meta: {
    type: 'problem',
    messages: {
      notWorklet:
        "{{name}} would run on the UI thread and is not a worklet. Add the 'worklet' directive, call it through scheduleOnRN, or add .runOnJS(true) to the gesture.",
    },
  },
  create(context) {
    function checkFunction(node) {
      if (isWorklet(node, context)) return;
      context.report({node, messageId: 'notWorklet', data: {name: context.sourceCode.getText(node)}});
    }
    return {
      CallExpression(call) {
        if (context.sourceCode.getAncestors(call).some(isWorkletLiteral)) checkFunction(call.callee);
        if (takesWorklet(call)) checkFunction(call.arguments[0]);
      },
    };
  },
};

/** True for a Reanimated hook, and for a callback setter of a gesture without .runOnJS(true). */
function takesWorklet(call) {
  if (call.callee.type === 'Identifier') return WORKLET_HOOKS.test(call.callee.name);
  if (!/^on[A-Z]/.test(call.callee.property?.name)) return false;
  const chain = listChainedCalls(call);
  return (
    chain.at(-1).callee.object?.name === 'Gesture' &&
    !chain.some(link => link.callee.property.name === 'runOnJS' && link.arguments[0]?.value === true)
  );
}

/** Returns every call of the method chain that contains `call`, from the last to the first. */
function listChainedCalls(call) {
  let link = call;
  while (link.parent.object === link && link.parent.parent.callee === link.parent) link = link.parent.parent;
  const chain = [];
  for (; link?.type === 'CallExpression'; link = link.callee.object) chain.push(link);
  return chain;
}

function hasWorkletDirective(node) {
  return node?.body?.body?.[0]?.directive === 'worklet';
}

function isWorkletLiteral(node) {
  if (!node.type.includes('Function')) return false;
  return hasWorkletDirective(node) || (node.parent.type === 'CallExpression' && takesWorklet(node.parent));
}

function isWorklet(node, context) {
  if (node.type === 'MemberExpression')
    return node.object.name === 'Math' || SHARED_VALUE_METHODS.includes(node.property.name);
  if (node.type !== 'Identifier') return isWorkletLiteral(node);

  const definition = findVariable(context.sourceCode.getScope(node), node.name)?.defs[0];
  if (!definition) return true; // A global, such as Number.
  if (definition.type === 'ImportBinding') return isImportedWorklet(definition.node, context);
  return definition.type !== 'Parameter' && hasWorkletDirective(definition.node.init ?? definition.node);
}

function findVariable(scope, name) {
  return scope && (scope.set.get(name) ?? findVariable(scope.upper, name));
}

function isImportedWorklet(specifier, context) {
  const moduleName = specifier.parent.source.value;
  if (WORKLET_PACKAGES.includes(moduleName)) return true;
  const filePath = `${resolveModule(moduleName, context.filename)}.ts`;
  if (!existsSync(filePath)) return false;
  const {ast} = context.languageOptions.parser.parseForESLint(readFileSync(filePath, 'utf8'), {range: true});
  return ast.body.some(
    ({declaration}) => declaration?.id?.name === specifier.imported?.name && hasWorkletDirective(declaration),
  );
}

function resolveModule(moduleName, importerPath) {
  const [alias, ...segments] = moduleName.split('/');
  const aliasTarget = compilerOptions.paths[`${alias}/*`]?.[0];
  return aliasTarget
    ? path.join(__dirname, '../..', aliasTarget.replace('*', segments.join('/')))
    : path.resolve(path.dirname(importerPath), moduleName);
}
