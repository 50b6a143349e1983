// What expo-gl's headers declare only for Android and iOS.
#pragma once

#include <GLES3/gl3.h>
#include <GLES2/gl2ext.h>

#include <atomic>
#include <cassert>
#include <cstdio>
#include <cstring>
#include <shared_mutex>

#define EXGLSysLog(format, ...) std::fprintf(stderr, "EXGL: " format "\n", ##__VA_ARGS__)
