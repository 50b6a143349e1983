// expo-gl's unmodified sources as one translation unit, so that the JSI headers are compiled once.
#include "EXGLContextManager.cpp"
#include "EXGLImageUtils.cpp"
#include "EXGLNativeApi.cpp"
#include "EXGLNativeContext.cpp"
#include "EXTypedArrayApi.cpp"
#include "EXWebGLMethods.cpp"
#include "EXWebGLMethodsDraw.cpp"
#include "EXWebGLMethodsTextures.cpp"
#undef NATIVE_METHOD
#include "EXWebGLRenderer.cpp"
