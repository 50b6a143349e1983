import limits from '../../fixtures/expoGlLimits.json';

/**
 * Makes every WebGL context of `page` record, in the page's `glGuard`, each call that expo-gl would reject
 * and the cost of each frame. Violations are recorded, not thrown, because three swallows exceptions.
 */
export function installGlGuard(page) {
  return page.addInitScript(patchWebGl, limits);
}

/** Returns and clears what the guard has recorded. */
export function takeGlRecords(page) {
  return page.evaluate(() => ({violations: glGuard.violations.splice(0), frames: glGuard.frames.splice(0)}));
}

// Runs in the page.
function patchWebGl(limits) {
  const prototype = WebGL2RenderingContext.prototype;
  const {readPixels, getError} = prototype;
  const {getContext} = HTMLCanvasElement.prototype;
  const createFrame = () => ({
    clearCount: 0,
    drawCallCount: 0,
    triangleCount: 0,
    uploadedByteCount: 0,
    blockingCalls: [],
  });
  const guard = (globalThis.glGuard = {violations: [], frames: []});
  let frame = createFrame();

  function isViolation(gl, name, args) {
    const maxArgumentCount = Object.entries(limits.maximumArgumentCountRead).find(([pattern]) =>
      new RegExp(`^${pattern.replace('*', '.*')}$`).test(name),
    )?.[1];
    return (
      [...limits.unimplementedMethods, ...limits.missingMethods].includes(name) ||
      args.length > maxArgumentCount ||
      limits.acceptedArgumentCounts[name]?.includes(args.length) === false ||
      (limits.heapOverflowOnNullPixels.includes(name) && !ArrayBuffer.isView(args.at(-1))) ||
      (name === 'getParameter' && limits.throwingGetParameterNames.some(key => gl[key] === args[0])) ||
      (name === 'pixelStorei' && args[0] !== gl.UNPACK_ALIGNMENT && Boolean(args[1])) ||
      (name === 'texSubImage2D' && args[6] !== gl.RGBA) ||
      (name === 'bindFramebuffer' && args[1] !== null) ||
      (name === 'shaderSource' && args[1].includes('#extension'))
    );
  }

  function recordCost(name, args) {
    if (limits.blockingMethods.includes(name)) frame.blockingCalls.push(name);
    if (name === 'clear') frame.clearCount++;
    if (/^draw(Arrays|Elements)/.test(name)) {
      const vertexCount = name.startsWith('drawArrays') ? args[2] : args[1];
      frame.drawCallCount++;
      frame.triangleCount += (vertexCount / 3) * (name.endsWith('Instanced') ? args.at(-1) : 1);
    }
    frame.uploadedByteCount += args.find(ArrayBuffer.isView)?.byteLength ?? 0;
  }

  /** The fraction of pixels that are brighter than any of the background. */
  function measureCoverage(gl) {
    const pixels = new Uint8Array(gl.drawingBufferWidth * gl.drawingBufferHeight * 4);
    readPixels.call(
      gl,
      0,
      0,
      gl.drawingBufferWidth,
      gl.drawingBufferHeight,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      pixels,
    );
    let brightCount = 0;
    let minAlpha = 255;
    for (let offset = 0; offset < pixels.length; offset += 4) {
      if (pixels[offset] > 110 || pixels[offset + 2] > 110) brightCount++;
      minAlpha = Math.min(minAlpha, pixels[offset + 3]);
    }
    if (minAlpha < 250) guard.violations.push(`translucent pixel, alpha=${minAlpha}`);
    return (4 * brightCount) / pixels.length;
  }

  function endFrame() {
    const errorCode = getError.call(this);
    if (errorCode !== 0) guard.violations.push(`GL error ${errorCode}`);
    guard.frames.push({...frame, coverage: measureCoverage(this)});
    frame = createFrame();
  }

  for (const [name, {value: method}] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
    if (typeof method !== 'function' || name === 'constructor') continue;
    prototype[name] = function (...args) {
      if (isViolation(this, name, args)) guard.violations.push(`${name} with ${args.length} arguments`);
      recordCost(name, args);
      // No extension is enabled, except the one with which expo-gl's web view releases its context.
      return name === 'getExtension' && args[0] !== 'WEBGL_lose_context' ? null : method.apply(this, args);
    };
  }
  Object.defineProperty(prototype, 'endFrameEXP', {get: () => endFrame, set() {}});
  // Android has no multisampling.
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    return getContext.call(this, type, {...options, antialias: false});
  };
}
