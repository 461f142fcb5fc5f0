export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 4, card: 8, button: 12, sheet: 16, pill: 999 } as const;

export const PAGE_MARGIN = SPACE.md;
/** The widest that content gets on a tablet or desktop, margins included. */
export const COLUMN_WIDTH = 640;
/** The least width and height of whatever can be tapped. */
export const TOUCH = 44;
/** How tall chips and segmented pills are drawn, inside their touch target. */
export const PILL_HEIGHT = 36;
/** The space between cards, and between a screen's parts. */
export const STACK_GAP = 10;

/** The style of a view that holds a page's content. */
export const COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  paddingHorizontal: PAGE_MARGIN,
} as const;

/** The style of a header's row. Its icons, not their touch targets, line up with the margin. */
export const HEADER_BAR = {
  ...COLUMN,
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: 52,
  paddingHorizontal: 2,
} as const;
