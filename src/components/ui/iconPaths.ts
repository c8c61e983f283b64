function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const RING = drawCircle(12, 12, 8.75);
const BELL =
  'M6.5 10a5.5 5.5 0 0 1 11 0c0 4.5 1.2 6 2 7h-15c.8-1 2-2.5 2-7ZM10 20a2.4 2.4 0 0 0 4 0M12 4.5V3';
const TRAY = 'M4.5 15v3a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-3';
const SPEAKER = 'M4 9.5h3.2L12 5.5v13l-4.8-4H4Z';

/** Line icons on a 24 × 24 grid. */
export const ICON_PATHS = {
  arrowRight: 'M5 12h14M13 6l6 6-6 6',
  beads: [
    drawCircle(12.0, 15.6, 0.6),
    drawCircle(16.0, 14.1, 0.6),
    drawCircle(18.2, 10.4, 0.6),
    drawCircle(17.5, 6.1, 0.6),
    drawCircle(14.2, 3.4, 0.6),
    drawCircle(9.8, 3.4, 0.6),
    drawCircle(6.5, 6.2, 0.6),
    drawCircle(5.8, 10.4, 0.6),
    drawCircle(8.0, 14.1, 0.6),
    'M12 16v6M12 18.5 10 21.5M12 18.5l2 3',
  ].join(''),
  bell: BELL,
  bellOff: `${BELL}M4 4l16 16`,
  book: 'M12 6.5C10 5 7 4.5 3.5 5v13c3.5-.5 6.5 0 8.5 1.5 2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5Zm0 0v13',
  calendar:
    'M6.5 5h11A2.5 2.5 0 0 1 20 7.5V18a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 18V7.5A2.5 2.5 0 0 1 6.5 5ZM4 10h16M8.5 3v4M15.5 3v4',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6 9.5l6 6 6-6',
  chevronLeft: 'M14.5 5.5 8 12l6.5 6.5',
  chevronRight: 'M9.5 5.5 16 12l-6.5 6.5',
  clock: `${RING}M12 7v5.2l3.2 2`,
  close: 'M6 6l12 12M18 6 6 18',
  compass: `${RING}M15.6 8.4l-2 5.2-5.2 2 2-5.2Z`,
  contrast: `${RING}M12 3.25v17.5M12 9l4.3-4.3M12 14l7-7M12 19l8.5-8.5`,
  download: `${TRAY}M12 4v11M7.5 10.5 12 15l4.5-4.5`,
  edit: 'M4 20l1-4.2L16 4.8a2.26 2.26 0 0 1 3.2 3.2l-11 11ZM14.3 6.5l3.2 3.2',
  externalLink:
    'M10 5H7a2 2 0 0 0-2 2v10a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-3M14 4h6v6M20 4l-8.5 8.5',
  globe: `${RING}M3.25 12h17.5M12 3.25c-4.7 4.8-4.7 12.7 0 17.5 4.7-4.8 4.7-12.7 0-17.5`,
  heart:
    'M12 20C6 16 3.5 12.5 3.5 9.2A4.5 4.5 0 0 1 12 7a4.5 4.5 0 0 1 8.5 2.2C20.5 12.5 18 16 12 20Z',
  history: 'M4.5 9a8 8 0 1 1-.3 5M4 4.5V9h4.5M12 8v4.3l2.8 1.7',
  image: `M6.5 4h11A2.5 2.5 0 0 1 20 6.5v11a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 17.5v-11A2.5 2.5 0 0 1 6.5 4ZM5 19l9.5-7.5L20 16${drawCircle(9, 9, 1.4)}`,
  info: `${RING}M12 11v5.5M12 7.7v.1`,
  journal:
    'M7.5 3.5H19V17H7.25A1.75 1.75 0 0 0 5.5 18.75V5.5a2 2 0 0 1 2-2ZM5.5 18.75A1.75 1.75 0 0 0 7.25 20.5H19M9.5 8h5.5M9.5 11.5H13',
  locate: `${drawCircle(12, 12, 6.5)}${drawCircle(12, 12, 2)}M12 2.5v3M12 18.5v3M2.5 12h3M18.5 12h3`,
  lock: 'M7 10.5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2ZM8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2',
  minus: 'M5.5 12h13',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7.5 7.5 0 0 0 20 14.5Z',
  phone:
    'M5.5 4h3l1.5 4.2-2 1.6a12 12 0 0 0 6.2 6.2l1.6-2 4.2 1.5v3A1.5 1.5 0 0 1 18.5 20 15.5 15.5 0 0 1 4 5.5 1.5 1.5 0 0 1 5.5 4Z',
  pin: `M12 21c-4.3-4-6.5-7.6-6.5-11a6.5 6.5 0 0 1 13 0c0 3.4-2.2 7-6.5 11Z${drawCircle(12, 10, 2.3)}`,
  plus: 'M12 5.5v13M5.5 12h13',
  refresh:
    'M19.5 9.5A8 8 0 0 0 5 8M20 4.5v5h-5M4.5 14.5A8 8 0 0 0 19 16M4 19.5v-5h5',
  search: `${drawCircle(10.75, 10.75, 6.75)}M15.75 15.75 20 20`,
  settings: `M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20${drawCircle(15, 7.5, 2.5)}${drawCircle(9, 16.5, 2.5)}`,
  share: `${TRAY}M12 15V4M7.5 8.5 12 4l4.5 4.5`,
  shield:
    'M12 3.2 19 6v5.5c0 4.3-2.8 7.6-7 9.3-4.2-1.7-7-5-7-9.3V6ZM9 12l2.2 2.2 4-4.4',
  sound: `${SPEAKER}M15.5 9.2a4 4 0 0 1 0 5.6M18 6.5a7.8 7.8 0 0 1 0 11`,
  soundOff: `${SPEAKER}M16 9.5l5 5M21 9.5l-5 5`,
  sprout:
    'M12 20.5v-9M12 11.5C12 7 15 4.5 20 4.5c0 4.5-3 7-8 7ZM12 15c0-3.8-2.8-6-7.5-6 0 3.8 2.8 6 7.5 6ZM8 20.5h8',
  star: 'M12 2.8 14.7 5.5h3.8v3.8l2.7 2.7-2.7 2.7v3.8h-3.8L12 21.2l-2.7-2.7H5.5v-3.8L2.8 12l2.7-2.7V5.5h3.8Z',
  sunrise:
    'M3 17h18M7 17a5 5 0 0 1 10 0M12 5.5V8M4.6 9.1l1.7 1.7M19.4 9.1l-1.7 1.7M8 20.5h8',
  table:
    'M6.5 4.5h11A2.5 2.5 0 0 1 20 7v10a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 17V7a2.5 2.5 0 0 1 2.5-2.5ZM4 9.5h16M4 14.5h16M9.5 9.5v10',
  textSize: 'M3 19 8.5 5 14 19M5 14.5h7M15.5 19l3-8 3 8M16.5 16.7h4',
  trash:
    'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.8 11.6a2 2 0 0 0 2 1.9h5.4a2 2 0 0 0 2-1.9L17.5 7M10.2 11v5.5M13.8 11v5.5',
  warning:
    'M10.3 4.8a2 2 0 0 1 3.4 0l7 12.2a2 2 0 0 1-1.7 3H5a2 2 0 0 1-1.7-3ZM12 9.5v4M12 16.6v.1',
};

export type IconName = keyof typeof ICON_PATHS;
