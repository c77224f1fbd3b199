export type RecordKind = 'trip' | 'walk';
