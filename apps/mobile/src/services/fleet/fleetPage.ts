import {
  calculateCircularMeanDeg,
  calculateDistanceM,
  calculateLegGains,
  findMinBy,
  GAIN_CAUSES,
  getDefaultReference,
  listTimedBoats,
  normalizeSignedDeg,
  simplifyTrack,
  sliceByTime,
  splitSegments,
  sumGains,
  type BoatResult,
  type FleetRace,
  type FleetTrack,
  type WindPoint,
} from '@luffline/core';
import type { TFunction } from 'i18next';

import {
  formatDuration,
  formatNumber,
  formatSignedNumber,
  formatTime,
  joinDetails,
} from '@/i18n/format';
import {
  describeMarksLed,
  describeResult,
  describeSides,
  formatGap,
  formatRankedName,
  type BoatNames,
} from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { Ports } from '@/ports';
import { THEMES } from '@/theme/palettes';

import { createFileName } from '../createFileName';
import { renderMap, type PdfMap } from '../pdf/map';
import { createMarkup, type Markup } from '../pdf/markup';
import {
  renderColumns,
  renderPage,
  renderParagraph,
  renderSection,
  renderTable,
} from '../pdf/page';

interface FleetPage {
  race: FleetRace;
  windSeries: WindPoint[];
  tracks: FleetTrack[];
  names: BoatNames;
  units: UnitFormatter;
  t: TFunction;
}

const { boatColors, colors } = THEMES.day;
const TOP_FINISHER_COUNT = 3;
const MAX_VERTEX_COUNT = 200;
/** Marks that are closer than this share a label. */
const LABEL_CLEARANCE_M = 100;

/** Lets the results of a large fleet continue on further pages. */
const STYLES = createMarkup`<style>
  @page { margin: 10mm 0; }
  @page :first { margin-top: 0; }
  body { display: block; height: auto; }
  main { overflow: visible; margin-bottom: 3mm; }
  .results tr { break-inside: avoid; }
  .results th, .results td { padding: 0.5mm 0 0.5mm 2mm; border-bottom: 0.5px solid ${colors.border};
    text-align: right; vertical-align: bottom; white-space: normal; overflow-wrap: normal; }
  .results tr > :first-child { width: 22%; padding-left: 0; text-align: left; overflow-wrap: anywhere; }
  </style>`;

function labelMarks({ marks, legs }: FleetRace): PdfMap['marks'] {
  const labels: PdfMap['marks'] = [];
  marks.forEach(({ number }, index) => {
    const position = legs[index].to;
    const neighbour = labels.find(
      (other) => calculateDistanceM(other, position) < LABEL_CLEARANCE_M,
    );
    if (neighbour) neighbour.label += `,${number}`;
    else labels.push({ ...position, label: String(number) });
  });
  return labels;
}

function renderCourse({ race, tracks, names, t }: FleetPage): Markup {
  const paths = race.boats.flatMap(({ sessionId, finishT }, index) => {
    const samples = tracks.find((track) => track.sessionId === sessionId)?.samples ?? [];
    const range = { startT: race.gunT, endT: finishT ?? race.timeRange.endT };
    const style =
      index < TOP_FINISHER_COUNT
        ? { color: boatColors[index], width: 1.5 }
        : { color: colors.border, width: 1 };
    return splitSegments(simplifyTrack(sliceByTime(samples, range), MAX_VERTEX_COUNT)).map(
      (positions) => ({ positions, ...style }),
    );
  });
  const map = renderMap({
    paths: paths.reverse(),
    lines: [race.line],
    marks: labelMarks(race),
    twdDeg: race.legs[0].twdDeg,
    windLabel: t('debrief.pdf.windLabel'),
  });
  const legend = race.boats
    .slice(0, TOP_FINISHER_COUNT)
    .map(
      ({ sessionId }, index) =>
        createMarkup`<b style="color: ${boatColors[index]}; margin-right: 3mm">— ${names[sessionId]}</b> `,
    );
  return createMarkup`${map}<small>${legend}</small>`;
}

function renderWind({ race, windSeries, units, t }: FleetPage): Markup | null {
  const directionsDeg = sliceByTime(windSeries, race.timeRange).map(({ twdDeg }) => twdDeg);
  const meanDeg = calculateCircularMeanDeg(directionsDeg);
  if (meanDeg === null) return null;
  // Only close-hauled boats measure the wind.
  const shiftsDeg = race.boats[0].legs
    .filter((_, index) => race.legs[index].name.kind === 'beat')
    .flatMap((leg) => sliceByTime(windSeries, leg))
    .map(({ twdDeg }) => normalizeSignedDeg(twdDeg - meanDeg));
  const text = t('fleet.pdf.windRange', {
    direction: units.format(meanDeg, 'bearing'),
    left: formatNumber(-Math.min(0, ...shiftsDeg)),
    right: formatNumber(Math.max(0, ...shiftsDeg)),
  });
  return renderSection(t('fleet.wind.title'), [renderParagraph(text)]);
}

function renderSides({ race, t }: FleetPage): Markup | null {
  return renderSection(
    t('fleet.pdf.sides'),
    race.legs
      .filter(({ name }) => name.kind === 'beat')
      .map(
        (leg) =>
          createMarkup`<p><b>${formatLegName(leg, t)}.</b> ${describeSides(leg.sides, t)}.</p>`,
      ),
  );
}

function renderLegs({ race, names, t }: FleetPage): Markup | null {
  const rows = race.legs.flatMap((leg, index) => {
    const boats = race.boats.filter(({ legs }) => legs.length > index);
    if (boats.length === 0) return [];
    const { sessionId, legs } = findMinBy(boats, (boat) => boat.legs[index].durationS);
    return [[formatLegName(leg, t), formatDuration(legs[index].durationS), names[sessionId]]];
  });
  return renderSection(t('fleet.pdf.legs'), [
    renderTable([t('fleet.pdf.leg'), t('fleet.pdf.fastest'), t('fleet.pdf.boat')], rows),
  ]);
}

function renderResults({ race, names, units, t }: FleetPage): Markup | null {
  function createRow({ sessionId, rank, gapS, legs, start }: BoatResult): string[] {
    const gains = calculateLegGains(race, sessionId, getDefaultReference(race, sessionId));
    const { gainsByCauseS } = sumGains(gains);
    return [
      formatRankedName(rank, names[sessionId]),
      formatGap(gapS),
      ...race.marks.map((_, index) => formatNumber(legs.at(index)?.rank)),
      units.format(start?.distanceM, 'metres'),
      ...GAIN_CAUSES.map((cause) =>
        formatSignedNumber(gains.length > 0 ? gainsByCauseS[cause] : null),
      ),
    ];
  }

  const headings = [
    t('fleet.pdf.boat'),
    t('fleet.results.behind'),
    ...race.marks.map(({ number }) => t('fleet.pdf.mark', { number })),
    t('fleet.start.behind'),
    ...GAIN_CAUSES.map((cause) => t(`fleet.gains.causes.${cause}`)),
  ];
  const count = listTimedBoats(race).length;
  const reference = count > 2 ? t('fleet.gains.median', { count }) : t('fleet.pdf.otherBoat');
  const lineNote = t(race.isLineInferred ? 'fleet.start.inferredLine' : 'fleet.start.footnote');
  return renderSection(t('fleet.pdf.results'), [
    createMarkup`<small>${t('fleet.pdf.gainNote', { reference })} ${lineNote}</small>`,
    createMarkup`<div class="results">${renderTable(headings, race.boats.map(createRow))}</div>`,
  ]);
}

/** Shares the debrief of one race, for all of its boats. */
export function shareFleetPdf(pdf: Ports['pdf'], page: FleetPage): Promise<void> {
  const { race, names, t } = page;
  const { number, gunT, boats } = race;
  const marksLed = describeMarksLed(race, names, t);
  const html = renderPage({
    title: t('fleet.pdf.title', { number }),
    subtitle: joinDetails([
      formatTime(gunT, 'dateTime'),
      t('fleet.boatCount', { count: boats.length }),
    ]),
    body: [
      STYLES,
      renderColumns([
        renderCourse(page),
        [
          renderSection(t('fleet.race'), [
            createMarkup`<p><b>${names[boats[0].sessionId]}.</b> ${describeResult(race, boats[0], t)}.</p>`,
            marksLed && renderParagraph(`${marksLed}.`),
          ]),
          renderWind(page),
          renderSides(page),
          renderLegs(page),
        ],
      ]),
      renderResults(page),
    ],
    footer: t('debrief.pdf.footer'),
  });
  const title = t('fleet.pdf.fileName', { number, date: formatTime(gunT, 'dateWithYear') });
  return pdf.sharePdf({ name: createFileName(title, 'pdf'), html });
}
