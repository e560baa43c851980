export const lightColors = {
  screenBackground: '#F8F9FA',
  surface: '#FFFFFF',
  inputBackground: '#F0F2F4',
  surfaceSelected: '#F3F6F8',
  border: '#EFEFEF',
  controlOutline: '#898C92',
  textPrimary: '#1A1D1F',
  textSecondary: '#656C74',
  textOnBrand: '#FFFFFF',
  brand: '#526674',
  brandTint: '#E8EDF1',
  success: '#017F4B',
  successTint: '#E5F7ED',
  warning: '#916700',
  warningTint: '#FFF4E5',
  danger: '#D81F2F',
  dangerTint: '#FFF1F0',
  info: '#1D4ED8',
  infoTint: '#E8F1FF',
  checkbox: '#526674',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

/** A colour that has a matching `${tone}Tint` background. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info';

export const darkColors: ThemeColors = {
  screenBackground: '#111416',
  surface: '#1A1D1F',
  inputBackground: '#24292D',
  surfaceSelected: '#20282E',
  border: '#2E3439',
  controlOutline: '#5F7482',
  textPrimary: '#F0F2F4',
  textSecondary: '#9EA5AE',
  textOnBrand: '#111416',
  brand: '#9FB5C4',
  brandTint: '#27333C',
  success: '#2ECA7F',
  successTint: '#1D352C',
  warning: '#FFB800',
  warningTint: '#3A331B',
  danger: '#FF6662',
  dangerTint: '#3A2426',
  info: '#5998FF',
  infoTint: '#1F2B3D',
  // Darker than brand, because expo-checkbox always draws a white tick.
  checkbox: '#5F7482',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};
