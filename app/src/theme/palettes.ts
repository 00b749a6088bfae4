const dark = {
  page: '#000000',
  card: '#030712',
  field: '#111827',
  chip: '#1F2937',
  divider: '#1F2937',
  outline: '#374151',
  primary: '#FFFFFF',
  secondary: '#9CA3AF',
  accent: '#1D9BF0',
  'accent-soft': '#071E33',
  button: '#2563EB',
  danger: '#EF4444',
  'danger-soft': '#260909',
  'danger-button': '#DC2626',
  success: '#10B981',
  'success-soft': '#04231A',
  warning: '#F59E0B',
  'warning-soft': '#2B1B03',
  star: '#F59E0B',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;
export type Scheme = 'light' | 'dark';

const light: Palette = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  field: '#F9FAFB',
  chip: '#F3F4F6',
  divider: '#E5E7EB',
  outline: '#D1D5DB',
  primary: '#111827',
  secondary: '#4B5563',
  accent: '#2563EB',
  'accent-soft': '#EFF6FF',
  button: '#2563EB',
  danger: '#B91C1C',
  'danger-soft': '#FEE2E2',
  'danger-button': '#DC2626',
  success: '#047857',
  'success-soft': '#D1FAE5',
  warning: '#92400E',
  'warning-soft': '#FEF3C7',
  star: '#D97706',
};

/** Each key is also a Tailwind colour: `bg-page`, `text-secondary`, `border-divider`. */
export const palettes: Record<Scheme, Palette> = { light, dark };
