export interface IconPath {
  d: string;
  strokeWidth: number;
  isFilled?: boolean;
}

/** Drawn in a 48 by 48 box. */
export const ICON_PATHS = {
  back: [
    { d: 'M14 18h15a10.5 10.5 0 0 1 0 21h-9', strokeWidth: 6.5 },
    { d: 'M18 8v20L6 18Z', strokeWidth: 4, isFilled: true },
  ],
  check: [{ d: 'm10 25 10 10 18-21', strokeWidth: 7.5 }],
  close: [{ d: 'm13 13 22 22m0-22L13 35', strokeWidth: 7 }],
  down: [{ d: 'm12 19 12 11 12-11', strokeWidth: 6 }],
  flip: [
    { d: 'M9 22a15 15 0 0 1 26-8m4 12a15 15 0 0 1-26 8', strokeWidth: 5 },
    { d: 'M40 8v12H28Z', strokeWidth: 3, isFilled: true },
    { d: 'M8 40V28h12Z', strokeWidth: 3, isFilled: true },
  ],
  heartOutline: [{ d: 'M24 40C12 31 6 25 6 18 6 8 20 6 24 16c4-10 18-8 18 2 0 7-6 13-18 22', strokeWidth: 4.5 }],
  heart: [
    { d: 'M24 40C12 31 6 25 6 18 6 8 20 6 24 16c4-10 18-8 18 2 0 7-6 13-18 22Z', strokeWidth: 3, isFilled: true },
  ],
  home: [{ d: 'm24 7 18 16h-5v17h-8V29H19v11h-8V23H6Z', strokeWidth: 4, isFilled: true }],
  language: [
    { d: 'M24 6a18 18 0 1 0 0 36 18 18 0 1 0 0-36c-11 10-11 26 0 36 11-10 11-26 0-36M7 24h34', strokeWidth: 3.6 },
  ],
  next: [
    { d: 'M9 24h21', strokeWidth: 9 },
    { d: 'm26 10 15 14-15 14Z', strokeWidth: 5, isFilled: true },
  ],
  padlock: [
    { d: 'M16 22v-6a8 8 0 0 1 16 0v6', strokeWidth: 5 },
    {
      d: 'M15 20h18q6 0 6 6v10q0 6-6 6H15q-6 0-6-6V26q0-6 6-6m9 6a3.5 3.5 0 0 0-1.8 6.5V36h3.6v-3.5A3.5 3.5 0 0 0 24 26',
      strokeWidth: 0,
      isFilled: true,
    },
  ],
  play: [{ d: 'm16 10 23 14-23 14Z', strokeWidth: 6, isFilled: true }],
  previous: [
    { d: 'M39 24H18', strokeWidth: 9 },
    { d: 'M22 10 7 24l15 14Z', strokeWidth: 5, isFilled: true },
  ],
  replay: [
    { d: 'M38.5 28A15 15 0 1 1 33 13', strokeWidth: 6.5 },
    { d: 'm40 6 1 15-15-2Z', strokeWidth: 3, isFilled: true },
  ],
  soundEffect: [
    { d: 'M7 36a7 5.8 0 1 0 14 0a7 5.8 0 1 0 -14 0', strokeWidth: 0, isFilled: true },
    { d: 'M27 32a7 5.8 0 1 0 14 0a7 5.8 0 1 0 -14 0', strokeWidth: 0, isFilled: true },
    { d: 'M19 35V12m20 19V8', strokeWidth: 4 },
    { d: 'm19 11 20-5v7l-20 5Z', strokeWidth: 4, isFilled: true },
  ],
  speaker: [
    { d: 'M6 19h7l10-9v28l-10-9H6Z', strokeWidth: 4, isFilled: true },
    { d: 'M31 18q4 6 0 12m6.5-18q8.5 12 0 24', strokeWidth: 4 },
  ],
  stop: [
    { d: 'M16 10h16a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H16a6 6 0 0 1-6-6V16a6 6 0 0 1 6-6', strokeWidth: 0, isFilled: true },
  ],
} satisfies Record<string, readonly IconPath[]>;

export type IconName = keyof typeof ICON_PATHS;
