#pragma once

#include <EGL/egl.h>
#include <EGL/eglext.h>

#include <condition_variable>
#include <stdexcept>
#include <thread>

#include "EXGLNativeApi.h"

// An expo-gl context on a Mesa pbuffer. Like expo-gl's Android view, it has a 16-bit depth buffer, no
// multisampling, and a GL thread that runs the whole backlog on each flush and then presents once.
class GlSurface {
 public:
  const EXGLContextId contextId = EXGLContextCreate();

  GlSurface(void *runtime, EGLint width, EGLint height) {
    const EGLint configAttributes[] = {
        EGL_SURFACE_TYPE, EGL_PBUFFER_BIT, EGL_RENDERABLE_TYPE, EGL_OPENGL_ES3_BIT,
        EGL_RED_SIZE, 8, EGL_ALPHA_SIZE, 8, EGL_DEPTH_SIZE, 16, EGL_NONE};
    const EGLint surfaceAttributes[] = {EGL_WIDTH, width, EGL_HEIGHT, height, EGL_NONE};
    const EGLint contextAttributes[] = {EGL_CONTEXT_CLIENT_VERSION, 3, EGL_NONE};
    EGLConfig config;
    EGLint configCount = 0;
    eglInitialize(display, nullptr, nullptr);
    eglChooseConfig(display, configAttributes, &config, 1, &configCount);
    if (configCount == 0) throw std::runtime_error("No EGL config: libegl-mesa0 or libgl1-mesa-dri is missing");
    surface = eglCreatePbufferSurface(display, config, surfaceAttributes);
    context = eglCreateContext(display, config, EGL_NO_CONTEXT, contextAttributes);
    thread = std::jthread([this](std::stop_token stopToken) { runGlThread(stopToken); });
    EXGLContextPrepare(runtime, contextId, [this] { requestFlush(); });
  }

  ~GlSurface() {
    EXGLContextDestroy(contextId);
  }

 private:
  EGLDisplay display = eglGetPlatformDisplay(EGL_PLATFORM_SURFACELESS_MESA, nullptr, nullptr);
  EGLSurface surface;
  EGLContext context;
  std::mutex mutex;
  std::condition_variable_any condition;
  bool isFlushRequested = false;
  // Declared last, so that it is joined before the members that it reads are destroyed.
  std::jthread thread;

  void requestFlush() {
    std::lock_guard lock(mutex);
    isFlushRequested = true;
    condition.notify_one();
  }

  // Returns false when the thread must stop.
  bool waitForRequest(std::stop_token stopToken) {
    std::unique_lock lock(mutex);
    condition.wait(lock, stopToken, [this] { return isFlushRequested; });
    isFlushRequested = false;
    return !stopToken.stop_requested();
  }

  void runGlThread(std::stop_token stopToken) {
    eglMakeCurrent(display, surface, surface, context);
    while (waitForRequest(stopToken)) {
      EXGLContextFlush(contextId);
      if (!EXGLContextNeedsRedraw(contextId)) continue;
      glFinish();
      EXGLContextDrawEnded(contextId);
    }
    eglReleaseThread();
    eglDestroyContext(display, context);
    eglDestroySurface(display, surface);
  }
};
