export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const corners = { sm: 10, md: 16, lg: 20, xl: 28, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 44;
