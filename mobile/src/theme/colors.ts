export interface Colors {
  page: string;
  header: string;
  /** Tab bar, dialogs, inputs and the selected segment. */
  surface: string;
  /** The track of a segmented control or gauge, and disabled buttons. */
  track: string;
  text: string;
  secondaryText: string;
  outline: string;
  divider: string;
  accent: string;
  onAccent: string;
  info: string;
  infoTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  onDanger: string;
  scrim: string;
}

export const LIGHT_COLORS: Colors = {
  page: '#F9FBFB',
  header: '#EEF6F5',
  surface: '#FFFFFF',
  track: '#E7EDEC',
  text: '#1B2A2E',
  secondaryText: '#55666A',
  outline: '#75858A',
  divider: '#D8E0DF',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  info: '#1D4F91',
  infoTint: '#E3EEFB',
  warning: '#8A4308',
  warningTint: '#FFF1D6',
  danger: '#B91C1C',
  dangerTint: '#FDE7E5',
  onDanger: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.48)',
};

export const DARK_COLORS: Colors = {
  page: '#111A1C',
  header: '#182628',
  surface: '#1F2C2F',
  track: '#2C3B3E',
  text: '#E4EDEC',
  secondaryText: '#A9BAB9',
  outline: '#819493',
  divider: '#334245',
  accent: '#5EEAD4',
  onAccent: '#04302B',
  info: '#A9C9FA',
  infoTint: '#182C47',
  warning: '#FCC26B',
  warningTint: '#3B2A10',
  danger: '#FF8A80',
  dangerTint: '#451B18',
  onDanger: '#3D0604',
  scrim: 'rgba(0, 0, 0, 0.64)',
};
