export const YARN_LOOKS = ['wool', 'cotton', 'mohair', 'chunky'] as const;
export type YarnLook = (typeof YARN_LOOKS)[number];

export const NEEDLE_LOOKS = ['wood', 'metal', 'bamboo'] as const;
export type NeedleLook = (typeof NEEDLE_LOOKS)[number];
