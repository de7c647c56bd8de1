export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30 },
  headline: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  subtitle: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

/** Text in fixed bars grows less than content does, so that the bars leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
