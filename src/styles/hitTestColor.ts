/** Alpha 1/255. On Android, gesture-handler's hit test skips a view that has no background. */
export const HIT_TEST_COLOR = '#80808001';
