import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseTrace } from './traceFile';

const HEADER = 't,lat,lon,altM,speedMs,accuracyM,headingDeg';
const ROW = '1798800000000,48.1,11.5,,10,5,90';

describe('parseTrace', () => {
  it.each([
    ['clean input', `${HEADER}\n${ROW}\n`],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['mixed line ends', `My trip\r\n\r\n${HEADER}\n${ROW}`],
    ['an exponent', `${HEADER}\n${ROW.replace(',90', ',9E+01')}`],
    ['a title and empty rows', `My trip\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
    ['capitals and spaces', `${HEADER.toUpperCase()}\n${ROW}`.replaceAll(',', ' , ')],
    [
      'semicolons and decimal commas',
      `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ','),
    ],
  ])('reads %s', (_description, csv) => {
    expect(parseTrace(csv)).toEqual([
      {
        t: 1798800000000,
        lat: 48.1,
        lon: 11.5,
        altM: null,
        speedMs: 10,
        accuracyM: 5,
        headingDeg: 90,
      },
    ]);
  });

  it.each([
    ['t,lat\n1,2', 'row 1: the header lacks lon'],
    [`${HEADER}\n${ROW.replace('1798800000000', '1.7988E+12')}`, 'row 2: t is "1.7988E+12"'],
    [HEADER, 'row 2: expected at least one fix'],
    [`${HEADER}\n${ROW}\n1798800001000,48.1`, 'row 3: expected 7 cells, found 2'],
    [`${HEADER}\n${ROW.replace('48.1', '98.1')}`, 'row 2: lat is 98.1, expected degrees'],
    [
      `${HEADER}\n${ROW.replace('000,', ',')}`,
      'row 2: t is 1798800000, expected epoch milliseconds',
    ],
  ])('refuses %j with "%s"', (csv, expectedMessage) => {
    expect(() => parseTrace(csv)).toThrow(expectedMessage);
  });
});

describe('npm run replay', () => {
  function runReplay(rows) {
    const directory = mkdtempSync(join(tmpdir(), 'replay-'));
    const path = join(directory, 'trace.csv');
    writeFileSync(path, [HEADER, ...rows].join('\n'));
    const result = spawnSync('npm', ['run', '--silent', 'replay', '--', path], {
      encoding: 'utf8',
    });
    rmSync(directory, { recursive: true });
    return result;
  }

  it('prints the saved trip as one JSON line', () => {
    const rows = [0, 1, 2, 3].map(
      (second) => `179880000${second}000,48.000${second},11.5,,11.12,5,0`,
    );

    const { stdout } = runReplay(rows);

    expect(JSON.parse(stdout)).toMatchObject({
      state: 'finished',
      distanceM: expect.closeTo(33.4, 0),
      pointCount: 4,
    });
  });

  it('names the file and row of a fault and exits with status 1', () => {
    const { stderr, status } = runReplay([ROW, ROW.replace('48.1', 'north')]);

    expect(stderr).toContain('trace.csv: row 3: lat is "north"');
    expect(status).toBe(1);
  });
});
