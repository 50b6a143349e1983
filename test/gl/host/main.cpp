// Usage: host BUNDLE_PATH EXPRESSION. Runs the bundle on React Native's JavaScriptCore runtime with expo-gl's
// bindings, then prints the string value of the expression.
#include <fstream>
#include <iostream>
#include <map>
#include <sstream>

#include "EXGLContextManager.h"
#include "EXGLNativeContext.h"
#include "GlSurface.h"
#include "JSCRuntime.h"

namespace jsi = facebook::jsi;

static std::map<EXGLContextId, std::unique_ptr<GlSurface>> surfaces;
static std::atomic<int> pendingDelayCount = 0;

// Defines the global object `host`.
static void installHostFunctions(jsi::Runtime &runtime) {
  jsi::Object host(runtime);
  auto defineFunction = [&](const char *name, std::function<jsi::Value(const jsi::Value *)> body) {
    auto callBody = [body](jsi::Runtime &, const jsi::Value &, const jsi::Value *args, size_t) { return body(args); };
    auto id = jsi::PropNameID::forAscii(runtime, name);
    host.setProperty(runtime, id, jsi::Function::createFromHostFunction(runtime, id, 0, callBody));
  };

  // (width, height) => contextId
  defineFunction("createContext", [&runtime](auto args) {
    auto surface = std::make_unique<GlSurface>(&runtime, args[0].asNumber(), args[1].asNumber());
    int contextId = surface->contextId;
    surfaces[contextId] = std::move(surface);
    return jsi::Value(contextId);
  });

  // (contextId) => undefined
  defineFunction("destroyContext", [](auto args) {
    surfaces.erase(args[0].asNumber());
    return jsi::Value();
  });

  // (contextId, delayMs) => the number of delays that the GL thread has not finished, this one included
  defineFunction("enqueueDelay", [](auto args) {
    std::chrono::duration<double, std::milli> delay(args[1].asNumber());
    expo::gl_cpp::ContextGet(args[0].asNumber()).first->addToNextBatch([delay] {
      std::this_thread::sleep_for(delay);
      pendingDelayCount--;
    });
    return jsi::Value(++pendingDelayCount);
  });

  runtime.global().setProperty(runtime, "host", host);
}

int main(int argumentCount, char **arguments) {
  if (argumentCount != 3) {
    std::cerr << "Usage: host BUNDLE_PATH EXPRESSION\n";
    return 2;
  }
  auto runtime = facebook::jsc::makeJSCRuntime();
  EXGLInstallWebGLBindings(runtime.get());
  installHostFunctions(*runtime);
  std::stringstream source;
  source << std::ifstream(arguments[1]).rdbuf() << ";\n" << arguments[2];
  int exitCode = 0;
  try {
    auto result = runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source.str()), arguments[1]);
    std::cout << result.toString(*runtime).utf8(*runtime) << std::endl;
  } catch (const std::exception &error) {
    std::cerr << error.what() << std::endl;
    exitCode = 1;
  }
  // Skips the destructors, which would wait for the GL threads' backlogs.
  std::_Exit(exitCode);
}
