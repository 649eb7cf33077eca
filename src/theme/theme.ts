import {createTheme, useTheme as useRestyleTheme} from '@shopify/restyle';

export const FONTS = {regular: 'Poppins-Regular', medium: 'Poppins-Medium', bold: 'Poppins-Bold'};

export const LAYOUT = {
  touchTarget: 44,
  controlHeight: 56,
  formWidth: 560,
  contentWidth: 720,
  tableWidth: 1160,
  wideBreakpoint: 760,
};

/** Text in bars that never scroll grows only this much, which leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const CARD_SHADOW = {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)'};

export const lightTheme = createTheme({
  isDark: false,
  colors: {
    blue: '#0B5D8A',
    blueTint: '#EDF6FB',
    green: '#207D45',
    greenTint: '#E3F5E8',
    amber: '#945F08',
    amberTint: '#FFF4E5',
    red: '#CF292A',
    redTint: '#FDEAEA',
    grey: '#3D5468',
    greyTint: '#ECF0F3',
    textMain: '#0D1B2A',
    textSecond: '#3D5468',
    textFaint: '#617483',
    page: '#F5F7F8',
    /** Also the colour of text on a solid tone. */
    card: '#FFFFFF',
    hairline: '#E2E8ED',
    scrim: 'rgba(9, 15, 24, 0.55)',
    transparent: 'transparent',
  },
  spacing: {none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24},
  borderRadii: {pill: 8, control: 12, card: 16, hero: 20, dialog: 24, round: 999},
  textVariants: {
    defaults: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21, color: 'textMain'},
    display: {fontFamily: FONTS.bold, fontSize: 32, lineHeight: 42},
    title: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30},
    heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25},
    strong: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23},
    bodyBold: {fontFamily: FONTS.bold},
    bodyMedium: {fontFamily: FONTS.medium},
    body: {},
    small: {fontSize: 12, lineHeight: 18, color: 'textSecond'},
    smallMedium: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18, color: 'textSecond'},
    overline: {
      fontFamily: FONTS.bold,
      fontSize: 12,
      lineHeight: 18,
      letterSpacing: 0.6,
      textTransform: 'uppercase',
      color: 'textSecond',
    },
  },
});

export type Theme = Omit<typeof lightTheme, 'isDark'> & {isDark: boolean};
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: {
    blue: '#3DA5D9',
    blueTint: '#0A2030',
    green: '#3CB56A',
    greenTint: '#0A1F12',
    amber: '#F0A42C',
    amberTint: '#231602',
    red: '#E05252',
    redTint: '#230A0A',
    grey: '#8AA4B8',
    greyTint: '#152535',
    textMain: '#E0EAF2',
    textSecond: '#8AA4B8',
    textFaint: '#65859B',
    page: '#090F18',
    card: '#0D1A28',
    hairline: '#1C3040',
    scrim: 'rgba(0, 0, 0, 0.7)',
    transparent: 'transparent',
  },
};

/** A colour that has a matching tint. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'grey';

export function getTint(tone: Tone): ColorName {
  return `${tone}Tint`;
}

export const useTheme = useRestyleTheme<Theme>;
