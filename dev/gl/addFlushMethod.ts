/** expo-gl's web build omits `flushEXP`. A browser bounds its own GL queue, so the method has nothing to do. */
export function addFlushMethod(): void {
  Object.assign(WebGL2RenderingContext.prototype, {flushEXP() {}});
}
