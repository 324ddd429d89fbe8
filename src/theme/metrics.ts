export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const layout = {
  touchTarget: 44,
  controlHeight: 48,
  headerHeight: 56,
  drawerWidth: 280,
  chatListWidth: 340,
  maxContentWidth: 700,
  wideBreakpoint: 1024,
} as const;

export const motion = { fastMs: 200, normalMs: 260 } as const;
