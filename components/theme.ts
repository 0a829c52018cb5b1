export const colors = {
  text: {
    primary: '#33261A',
    secondary: '#66533E',
    onDark: '#FFFAEC',
    danger: '#B3301F',
    link: '#2F6F39',
    highlight: '#FFD45E',
  },
  surface: {
    paper: '#FFFAEC',
    paperShadow: '#DEC79B',
    canopy: '#215C3B',
    canopyInset: '#153F29',
    meadow: '#D3E296',
    size: '#E3EDB6',
    map: '#A9DBDD',
    parent: '#FAF4E4',
    group: '#FFFFFF',
    pressed: '#F1E9D3',
    leaf: '#E5EDC6',
    sand: '#F1E6C8',
    cardBack: '#22748A',
    cardStack: '#8FD3D6',
    sleeve: '#4FAFC0',
    grass: '#5C9E45',
    switchOff: '#8E816B',
    tray: '#E6B97D',
    trayRim: '#C98F55',
    slot: '#F2D9A9',
  },
  border: '#EADFC6',
  scrim: 'rgba(18, 44, 30, 0.66)',
  halo: 'rgba(255, 212, 94, 0.6)',
  night: {
    surface: '#1F2B57',
    control: '#33467F',
    title: '#FFF2C2',
    text: '#C9D3F5',
    dot: '#6B7BB8',
    snore: '#3D569B',
    glow: 'rgba(255, 242, 194, 0.22)',
  },
  chart: { minutes: '#5C9E45', cards: '#3895A8', accuracy: '#CC7F08' },
  notice: {
    warning: { content: '#6B4400', background: '#FFEFC2' },
    error: { content: '#B3301F', background: '#FDE6DF' },
    success: { content: '#215C3B', background: '#E5EDC6' },
  },
  badge: { locked: '#5F7345' },
} as const;

export const controlTones = {
  navigate: { background: '#FFFAEC', shadow: '#DEC79B', content: '#33261A' },
  option: { background: '#FBEBC6', shadow: '#E8CF9C', content: '#33261A' },
  primary: { background: '#35793F', shadow: '#17452F', content: '#FFFFFF' },
  speech: { background: '#FFBE2E', shadow: '#D98A0B', content: '#33261A' },
  soundEffect: { background: '#7CCBD6', shadow: '#3E98A8', content: '#33261A' },
  accent: { background: '#CF3F2B', shadow: '#962A1C', content: '#FFFFFF' },
  disabled: { background: '#EBE3CE', shadow: 'transparent', content: '#66533E' },
} as const;

export type ControlTone = keyof typeof controlTones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  tag: 8,
  parentButton: 14,
  group: 16,
  parentDialog: 24,
  flashcard: 30,
  childDialog: 44,
  round: 999,
} as const;

/** Minimum width and height of a tap target. */
export const targets = { primary: 96, child: 64, parent: 48 } as const;

/** Height of the row of controls at the top of a child screen, below the inset. */
export const HEADER_HEIGHT = 80;
/** Fixed controls stay this far above the bottom inset, where a child's palm rests. */
export const BOTTOM_CLEARANCE = 24;

/** `font` is a key of the language's font set. */
export const textVariants = {
  display: { font: 'title', size: 44, lineHeight: 50, audience: 'child' },
  speciesName: { font: 'title', size: 36, lineHeight: 42, audience: 'child' },
  title: { font: 'title', size: 28, lineHeight: 32, audience: 'child' },
  fact: { font: 'child', size: 19, lineHeight: 23, audience: 'child' },
  label: { font: 'child', size: 18, lineHeight: 21, audience: 'child' },
  parentTitle: { font: 'title', size: 32, lineHeight: 38, audience: 'parent' },
  body: { font: 'parent', size: 17, lineHeight: 23, audience: 'parent' },
  bodyBold: { font: 'parentBold', size: 17, lineHeight: 22, audience: 'parent' },
  caption: { font: 'parent', size: 14, lineHeight: 19, audience: 'parent' },
  captionBold: { font: 'parentBold', size: 14, lineHeight: 19, audience: 'parent' },
  chart: { font: 'parentBold', size: 12, lineHeight: 15, audience: 'parent' },
} as const;

export type TextVariant = keyof typeof textVariants;
