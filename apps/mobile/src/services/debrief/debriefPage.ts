import {
  groupBuoys,
  listOtherFindings,
  listOtherObservations,
  selectLargestLosses,
  sliceByTime,
  splitRuns,
  splitSegments,
  type Debrief,
  type SessionReport,
} from '@luffline/core';
import {
  CAUSE_NAMES,
  describeFinding,
  describeLegCauses,
  describeLoss,
  describeObservation,
  describeOwnTrackLosses,
  describePractice,
  describeStrength,
  formatCost,
  type NoteTexts,
} from '@luffline/protocol';
import type { TFunction } from 'i18next';

import { formatDuration, formatTime, joinDetails } from '@/i18n/format';
import { describeTotal, formatLossName } from '@/i18n/formatDebrief';
import { formatLegNameAmong } from '@/i18n/formatLeg';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import { THEMES } from '@/theme/palettes';

import { renderMap } from '../pdf/map';
import { createMarkup, type Markup } from '../pdf/markup';
import {
  renderBar,
  renderColumns,
  renderPage,
  renderParagraph,
  renderSection,
  renderTable,
  renderUserText,
} from '../pdf/page';

const MAX_LEG_COUNT = 10;
const LONG_NOTE_FIELDS = ['notes', 'rigSettings'] as const;

interface DebriefPage {
  title: string;
  boatName: string | null;
  report: SessionReport;
  debrief: Debrief;
  notes: NoteTexts;
  units: UnitFormatter;
  t: TFunction;
}

function renderTrack({ report: { vertices, races, wind }, t }: DebriefPage): Markup | null {
  const runs =
    races.length > 0 ? races.map(({ timeRange }) => sliceByTime(vertices, timeRange)) : [vertices];
  const paths = runs
    .flatMap(splitSegments)
    .flatMap((segment) => splitRuns(segment, (from, to) => from.isSailing !== to.isSailing))
    .filter(([{ isSailing }]) => isSailing)
    .map((positions) => ({ positions, color: THEMES.day.colors.primary, width: 1.5 }));
  if (!wind || paths.length === 0) return null;
  // The marks of several races would coincide.
  const marks = races.length === 1 ? races[0].marks : [];
  return renderMap({
    paths,
    lines: races.flatMap(({ line }) => line ?? []),
    marks: groupBuoys(marks).map((buoys) => ({
      ...buoys[0].position,
      label: buoys.map(({ mark }) => mark.number).join(','),
    })),
    twdDeg: wind.twdDeg,
    windLabel: t('debrief.pdf.windLabel'),
  });
}

function renderLosses({ debrief, t }: DebriefPage): Markup | null {
  const { losses, gains, ownTrack, reference } = debrief;
  const costs = [...losses, ...gains];
  if (costs.length === 0 && !ownTrack) return null;
  const maxCostS = Math.max(...costs.map(({ lostS }) => Math.abs(lostS)));
  return renderSection(t('debrief.losses.title'), [
    losses.map((loss) =>
      renderBar(formatLossName(loss, reference, t), formatCost(loss), loss.lostS / maxCostS),
    ),
    gains.map((gain) =>
      renderBar(
        CAUSE_NAMES[gain.cause],
        t('debrief.losses.gained', { cost: formatCost(gain) }),
        gain.lostS / maxCostS,
      ),
    ),
    createMarkup`<p><small>${describeTotal(debrief, t)}</small></p>`,
    losses.slice(0, 1).map((loss) => renderParagraph(describeLoss(loss, reference))),
    describeOwnTrackLosses(debrief).map((sentence) => renderParagraph(sentence)),
  ]);
}

function renderPractice({ debrief: { practice }, units, t }: DebriefPage): Markup | null {
  if (!practice) return null;
  const { title, evidence, drill } = describePractice(practice, units.displayUnits);
  return renderSection(t('debrief.practice'), [
    createMarkup`<p><b>${title}.</b> ${evidence}</p>`,
    renderParagraph(drill),
  ]);
}

function renderLegs({ report, debrief, units, t }: DebriefPage): Markup | null {
  if (report.legs.length === 0) return null;
  const legs = report.legs.map((leg) => {
    const loss = debrief.legs.find(({ index }) => index === leg.index);
    return {
      ...leg,
      lostM: loss?.lostM ?? 0,
      lostS: loss?.lostS ?? 0,
      causes: loss ? describeLegCauses(loss) : '',
    };
  });
  const rows = selectLargestLosses(legs, MAX_LEG_COUNT).map((leg) => [
    formatLegNameAmong(report.legs, leg.index, t),
    formatDuration(leg.durationS),
    units.format(leg.avgSog, 'speed'),
    units.format(
      leg.type === 'reach' || leg.avgVmg === null ? null : Math.abs(leg.avgVmg),
      'speed',
      2,
    ),
    units.format(leg.lostS, 'seconds'),
    leg.causes,
  ]);
  const omissionText = t('debrief.pdf.otherLegs', { count: rows.length, totalCount: legs.length });
  return renderSection(t('debrief.legs.title'), [
    renderTable(Object.values(t('debrief.pdf.legs', { returnObjects: true })), rows),
    rows.length < legs.length && createMarkup`<small>${omissionText}</small>`,
  ]);
}

/** Returns the HTML of a session's or a race's debrief, on one page. */
export function renderDebriefPage(page: DebriefPage): string {
  const { title, boatName, report, debrief, notes, units, t } = page;
  const { totals, wind, vertices } = report;
  const { displayUnits } = units;
  const renderTexts = (heading: string, texts: string[]): Markup | null =>
    renderSection(heading, texts.map(renderParagraph));
  return renderPage({
    title,
    subtitle: joinDetails([
      boatName !== title && boatName,
      notes.result,
      formatTime(vertices[0].t, 'dateTime'),
      formatDuration(totals.durationS),
      units.format(totals.distanceNm, 'distance', 2),
      wind && t('debrief.pdf.wind', { wind: units.format(wind.twdDeg, 'bearing') }),
      wind && wind.twsKn !== null && units.format(wind.twsKn, 'speed', 0),
    ]),
    body: [
      renderColumns([renderTrack(page), renderLosses(page)]),
      renderColumns([
        renderPractice(page),
        renderTexts(
          t('debrief.strengths'),
          debrief.strengths.map((strength) => describeStrength(strength, displayUnits)),
        ),
      ]),
      renderLegs(page),
      renderColumns(
        LONG_NOTE_FIELDS.filter((field) => notes[field]).map((field) =>
          renderSection(t(`notes.fields.${field}.label`), [renderUserText(notes[field])]),
        ),
      ),
      renderColumns([
        renderTexts(
          t('debrief.findings'),
          listOtherFindings(debrief).map(
            (finding) => describeFinding(finding, displayUnits).evidence,
          ),
        ),
        renderTexts(
          t('debrief.observations'),
          listOtherObservations(debrief).map((observation) =>
            describeObservation(observation, displayUnits),
          ),
        ),
      ]),
    ],
    footer: t('debrief.pdf.footer'),
  });
}
