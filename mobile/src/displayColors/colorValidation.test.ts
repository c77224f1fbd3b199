import { computeContrast } from './colorMath';
import { COLOR_PRESETS } from './colorPresets';
import { colorCodeSchema, findColorPairError } from './colorValidation';

describe('a colour code', () => {
  it.each(['#FFAA00', 'ffaa00', ' #fA0 ', 'fa0', '# FF AA 00'])('reads %p as #FFAA00', (code) => {
    expect(colorCodeSchema.parse(code)).toBe('#FFAA00');
  });

  it.each(['', '#12', '#1234', '#GGGGGG', '##123456', '#11223344'])('refuses %p', (code) => {
    expect(colorCodeSchema.safeParse(code).success).toBe(false);
  });
});

describe('a colour pair', () => {
  it('is accepted at a contrast of 4.5:1', () => {
    expect(findColorPairError({ textColor: '#767676', bgColor: '#FFFFFF' })).toBeNull();
  });

  it('is refused just below 4.5:1', () => {
    expect(findColorPairError({ textColor: '#777777', bgColor: '#FFFFFF' })).toMatch(
      /hard to read/,
    );
  });

  it.each(['#B91C1C', '#FF0000', '#660000', '#DC143C', '#FF4500'])(
    'is refused with the red background %s',
    (bgColor) => {
      expect(findColorPairError({ textColor: '#FFFFFF', bgColor })).toMatch(/speed alert/);
    },
  );

  it('may have red text', () => {
    expect(findColorPairError({ textColor: '#FF0000', bgColor: '#000000' })).toBeNull();
  });
});

describe.each(COLOR_PRESETS)('the preset $name', (preset) => {
  it('has a contrast of at least 7:1', () => {
    expect(computeContrast(preset.textColor, preset.bgColor)).toBeGreaterThanOrEqual(7);
  });

  it('cannot be mistaken for an alert', () => {
    expect(findColorPairError(preset)).toBeNull();
  });
});
