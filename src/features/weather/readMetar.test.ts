import fc from 'fast-check';

import {weatherReportSchema} from '@/models/WeatherReport';

import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {readMetar} from './readMetar';

const NOW = '2027-06-15T10:00:00Z';
const METAR = 'LIRA 150950Z 23012KT 9999 SCT030 24/14 Q1015';

function readText(text, now = NOW, airport = ROME_CIAMPINO) {
  return readMetar(text, airport, Date.parse(now));
}

function readGroups(groups) {
  return readText(`LIRA 150950Z ${groups}`).report;
}

describe('readMetar', () => {
  it('reads a report that ages from its observation time', () => {
    expect(readText(METAR).report).toEqual({
      airportId: ROME_CIAMPINO.id,
      fetchedAt: Date.parse('2027-06-15T09:50:00Z'),
      tempC: 24,
      sky: 'partly_cloudy',
      windDirDeg: 230,
      windKt: 12,
    });
  });

  it.each([
    ['lower case', METAR.toLowerCase()],
    ['line breaks', `\n ${METAR.replaceAll(' ', '\r\n  ')}\n`],
    ['no-break spaces', METAR.replaceAll(' ', '\u00a0')],
    ['a METAR prefix', `METAR ${METAR}`],
    ['a SPECI COR prefix', `SPECI COR ${METAR}`],
    ['a trailing equals sign', 'LIRA 150950Z 23012KT SCT030 24/14='],
    ['quotation marks', `“${METAR}”`],
    ['a date line', `2027/06/15 09:50\n${METAR}`],
    ['a trend', `${METAR} TEMPO 31030KT TSRA BKN010CB`],
    ['an FM trend', `${METAR} FM1100 32030KT 3000 RA OVC010`],
    ['a military forecast', `${METAR} BLU 30025KT 5000 RA BKN008`],
    ['a note that resembles a temperature', `${METAR}=\nRWY 15/33 closed`],
    ['COR after the station', METAR.replace('LIRA', 'LIRA COR')],
    ['remarks', `${METAR} RMK AO2 CLR NW`],
    ['a TAF after it', `${METAR}\nTAF LIRA 150955Z 1510/1610 05020KT OVC004`],
    ['another station first', `EGLF 150950Z 09004KT OVC004 11/10\n${METAR}`],
    ['an older report', `${METAR}\nLIRA 150920Z 09004KT OVC004 11/10`],
  ])('gives the same result with %s', (_variation, text) => {
    expect(readText(text)).toEqual(readText(METAR));
  });

  it.each([
    ['18005MPS', 180, 10],
    ['18037KMH', 180, 20],
    ['27015G28KT 240V300', 270, 15],
    ['VRB03KT', null, 3],
    ['00000KT', 0, 0],
  ])('reads the wind %s', (groups, windDirDeg, windKt) => {
    expect(readGroups(`${groups} CAVOK 24/14`)).toMatchObject({
      windDirDeg,
      windKt,
    });
  });

  it.each([
    ['M05/M08', -5],
    ['24/', 24],
    ['24///', 24],
  ])('reads the temperature %s', (group, tempC) => {
    expect(readGroups(`23012KT CAVOK ${group} Q1015`).tempC).toBe(tempC);
  });

  it.each([
    ['CAVOK', 'clear'],
    ['10SM CLR', 'clear'],
    ['9999 NCD', 'clear'],
    ['9999 NSC', 'clear'],
    ['9999 FEW020 BKN080', 'mostly_cloudy'],
    ['9999 VCTS FEW030CB', 'mostly_clear'],
    ['4000 -SHRA BKN020', 'rain'],
    ['2000 +TSRA OVC010CB', 'thunderstorm'],
    ['1 1/2SM -SN BR OVC008', 'snow'],
    ['0200 R15/0400N FZFG VV001', 'fog'],
    ['9999 MIFG NSC', 'clear'],
    ['9999 DRSN SCT040', 'partly_cloudy'],
    ['10SM -PL OVC010', 'sleet'],
    ['9999 //////', 'unknown'],
  ])('describes the sky %s as %s', (groups, sky) => {
    expect(readGroups(`23012KT ${groups} 04/02`).sky).toBe(sky);
  });

  it.each([
    ['312350Z', '2027-06-01T00:20:00Z', '2027-05-31T23:50:00Z'],
    ['282350Z', '2027-03-01T00:20:00Z', '2027-02-28T23:50:00Z'],
    ['312350Z', '2028-01-01T00:20:00Z', '2027-12-31T23:50:00Z'],
    ['010000Z', '2027-05-31T23:56:00Z', '2027-06-01T00:00:00Z'],
  ])('dates %s across a month boundary at %s', (group, now, expectedTime) => {
    const {report} = readText(METAR.replace('150950Z', group), now);

    expect(report.fetchedAt).toBe(Date.parse(expectedTime));
  });

  it.each([
    ['2027-06-15T12:49:00Z', 'valid'],
    ['2027-06-15T12:50:00Z', 'expired'],
  ])('applies the three-hour limit at %s', (now, status) => {
    expect(readText(METAR, now).status).toBe(status);
  });

  it('dates a later day of the month in the previous month', () => {
    expect(readText(METAR, '2027-06-10T10:00:00Z')).toEqual({
      status: 'expired',
      observedAt: Date.parse('2027-05-15T09:50:00Z'),
    });
  });

  it('names the station of a report for another airport', () => {
    expect(readText(METAR.replace('LIRA', 'LIRF'))).toEqual({
      status: 'other_station',
      station: 'LIRF',
    });
  });

  it('accepts the K prefix for a three-character US ident', () => {
    const airport = {...ROME_CIAMPINO, ident: '1V6'};

    expect(readText(METAR.replace('LIRA', 'K1V6'), NOW, airport).status).toBe(
      'valid',
    );
  });

  it.each([
    ['Sunny and 24 degrees', 'unreadable'],
    ['LIRA 450950Z 23012KT CAVOK 24/14', 'unreadable'],
    ['LIRA 152950Z 23012KT CAVOK 24/14', 'unreadable'],
    ['LIRA 150950Z /////KT CAVOK 24/14', 'incomplete'],
    ['LIRA 150950Z 23012KT CAVOK Q1015 RWY 15/33', 'incomplete'],
    ['TAF LIRA 150500Z 1506/1606 23012KT CAVOK', 'incomplete'],
  ])('refuses "%s" as %s', (text, status) => {
    expect(readText(text)).toEqual({status});
  });

  it('refuses text over the length limit', () => {
    expect(readText(METAR.padEnd(5001))).toEqual({status: 'too_long'});
  });

  it('returns no report or a storable one for arbitrary groups', () => {
    const groups = fc.array(
      fc.oneof(fc.string(), fc.constantFrom(...METAR.split(' '))),
    );

    fc.assert(
      fc.property(groups, values => {
        const report = readGroups(values.join(' '));
        expect(weatherReportSchema.optional().parse(report)).toEqual(report);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
