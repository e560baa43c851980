// Each weight is its own family. Adding fontWeight makes Android fall back to the system font.
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const textStyles = {
  metric: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  tabTitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 26 },
  section: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
};

export type TextVariant = keyof typeof textStyles;

export const spacing = { gutter: 20, section: 16, card: 12, cardPadding: 16 };

export const radii = { card: 16, button: 14, field: 12, badge: 8, round: 999 };

export const sizes = { touchTarget: 48, field: 52, floatingButton: 56 };

export const shadows = {
  card: '0 1px 6px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 10px rgba(0, 0, 0, 0.18)',
};
