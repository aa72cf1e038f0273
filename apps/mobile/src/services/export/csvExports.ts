import { getZonedDate, getZonedTime } from '@longarc/core/dates/timeZone';
import Papa from 'papaparse';

import { readHabitLogPage, readSessionPage, readTaskPage } from '@/data/repositories/exportPages';

import { forEachPage, type ExportJob } from './exportJob';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Text that a spreadsheet would evaluate. Papa Parse's own pattern misses text with a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export function writeSessionsCsv(job: ExportJob): Promise<void> {
  const appendRows = startCsv(job, [
    'date',
    'startTime',
    'task',
    'goal',
    'lifeArea',
    'project',
    'preset',
    'state',
    'plannedMin',
    'focusedSec',
    'pausedSec',
    'energy',
    'note',
    'source',
    'startedAt',
    'endedAt',
    'id',
  ]);
  return forEachPage(job.store, readSessionPage, (sessions) =>
    appendRows(
      sessions.map((session) => ({
        ...session,
        date: getZonedDate(session.startedAt, job.timeZone),
        startTime: getZonedTime(session.startedAt, job.timeZone),
      })),
    ),
  );
}

export function writeTasksCsv(job: ExportJob): Promise<void> {
  const appendRows = startCsv(job, [
    'title',
    'status',
    'dueDate',
    'plannedDate',
    'completedAt',
    'estimateMin',
    'goal',
    'lifeArea',
    'project',
    'tags',
    'notes',
    'id',
  ]);
  return forEachPage(job.store, readTaskPage, (tasks) =>
    appendRows(tasks.map((task) => ({ ...task, tags: task.tags.join(', ') }))),
  );
}

export function writeHabitLogsCsv(job: ExportJob): Promise<void> {
  const appendRows = startCsv(job, [
    'date',
    'habit',
    'kind',
    'value',
    'unit',
    'skipped',
    'source',
    'id',
  ]);
  return forEachPage(job.store, readHabitLogPage, appendRows);
}

/** Writes the header, and returns a function that appends rows which have those columns. */
function startCsv<Column extends string>({ appendText }: ExportJob, columns: Column[]) {
  appendText(BYTE_ORDER_MARK + columns.join(',') + LINE_END);
  return (rows: Record<Column, string | number | boolean | null>[]) =>
    appendText(
      Papa.unparse(rows, {
        columns,
        header: false,
        newline: LINE_END,
        escapeFormulae: FORMULA_PATTERN,
      }) + LINE_END,
    );
}
