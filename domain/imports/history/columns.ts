import { inferColumns, type ColumnMapping, type ColumnRule } from '@/domain/imports/columns';

/** The fields that a user can assign to a column. */
export const HISTORY_FIELDS = [
  'startedAt',
  'endedAt',
  'workoutName',
  'duration',
  'exerciseName',
  'setOrder',
  'setType',
  'weight',
  'weightUnit',
  'reps',
  'distance',
  'distanceUnit',
  'seconds',
  'rpe',
  'supersetId',
  'exerciseNote',
  'workoutNote',
] as const;

/** The fields that only particular exports have. */
type ExportField =
  | 'workoutNumber'
  | 'logId'
  | 'routineId'
  | 'sport'
  | 'movingSeconds'
  | 'totalDistanceKm'
  | 'kcal'
  | 'routeOutline'
  | 'exerciseNumber'
  | 'exerciseId'
  | 'exerciseKind'
  | 'setCount';

export type HistoryField = (typeof HISTORY_FIELDS)[number] | ExportField;

// Each pattern is one concept in the languages of the exporting apps, after `normalizeTitle`.
const WORKOUT =
  /work ?out|training|entrena|rutina|entraine|seance|treino|allenamento|tr(a|ae|e)ning|treeni|antrenman|edzes|трениров|тренуван|锻炼|鍛[鍊煉]|训练|訓練|ワークアウト|トレーニング|워크아웃/;
const EXERCISE =
  /exerci[sc]|ejercicio|ubung|esercizio|oefening|ovning|ovelse|cwiczeni|cvik|liike|egzersiz|gyakorlat|movement|^menu$|упражнен|вправ|运动|運動|动作|動作|エクササイズ|種目|운동/;
const NAME = /name|title|nom|naam|namn|navn|nazwa|nazev|nimi|\badi\b|titulo|titel|назв|имя|名|이름/;
const NOTE =
  /\bnot|noti[zt]|anotac|anteckning|aantekening|opmerking|anmerkung|remarque|observac|comment|descri|заметк|примечан|нотатк|备注|備註|笔记|筆記|メモ|ノート|메모|노트/;
const UNIT = /\bunit|unidad|einheit|eenheid|enhe[td]|jednostka|birim|единиц|单位|単位|단위/;
const WEIGHT =
  /weight|gewicht|poids|peso|carga|vikt|vekt|vaegt|ciezar|waga|vaha|paino|agirlik|suly|^(kgs?|lbs?)$|вес|вага|重量|重さ|ウ[ェエ]イト|무게|중량|체중/;
const DISTANCE =
  /distan[cz]|entfernung|strecke|afstand|avstand|distans|dystans|odleglosc|mesafe|^(km|mi|miles?)$|расстоян|дистанц|відстан|距离|距離|거리/;
const REPS =
  /\breps?\b|repeti|wiederh|wdh|ripetiz|^rip$|herhaling|^herh$|powtorz|opakovan|toisto|tekrar|ismetles|повт|次|回|レップ|횟수|^회$|반복|렙/;
const SECONDS = /^secs?$|second|segundo|sekun|saniye|секунд|^сек$|秒|^초$/;
const DURATION =
  /durat|dauer|duree|durac|duur|varighe[td]|varaktighet|czas trwania|kesto|\bsure|длительн|продолжит|тривал|时长|時長|持续|時間|期間|시간|기간/;
const DATE = /\bdat(e|a|o|um)\b|fecha|tarih|paiva|\bstart|timestamp|дата|日期|日付|日時|날짜/;
const SET =
  /\bset\b|order|reihenfolge|satz|seri[ea]|serii|orde[nm]|ordre|ordine|volgorde|ordning|kolejnosc|подход|порядок|підх|顺序|順序|组|組|セット|세트/;

const HISTORY_RULES: ColumnRule<HistoryField>[] = [
  ['logId', /^rallyset id$/],
  ['routineId', /^routine id$/],
  ['sport', /^sport$/],
  ['movingSeconds', /^moving time/],
  ['totalDistanceKm', /^total distance km$/],
  ['kcal', /^calories/],
  ['routeOutline', /^route outline$/],
  ['exerciseNumber', /^exercise #$/],
  ['exerciseId', /^exercise id$/],
  ['exerciseKind', /^exercise kind$/],
  ['setCount', /^sets$/],
  [null, /body ?weight|\brest\b/],
  ['workoutNumber', WORKOUT, /#|№|°|\b(no|nr|num|number|numero|id)\b/],
  ['workoutNote', WORKOUT, NOTE],
  ['workoutNote', /^descri\w+$/],
  ['exerciseNote', NOTE],
  ['weightUnit', WEIGHT, UNIT],
  ['distanceUnit', DISTANCE, UNIT],
  ['weightUnit', /^units?$/],
  ['weight', WEIGHT],
  ['distance', DISTANCE],
  ['rpe', /\b(rpe|pse)\b/],
  // Hevy's `duration_seconds` times a set, whereas Strong's `Duration (sec)` times the workout.
  ['seconds', /^(duration seconds|set duration)/],
  ['duration', DURATION],
  ['seconds', SECONDS],
  ['endedAt', /^end\b/],
  ['startedAt', DATE],
  ['supersetId', /superset|superserie/],
  ['setType', SET, /typ|tipo/],
  ['setOrder', SET],
  ['reps', REPS],
  [null, /\b(id|type|category)\b/],
  ['exerciseName', EXERCISE],
  ['workoutName', WORKOUT],
  ['workoutName', NAME],
];

export function inferHistoryColumns(header: string[]): ColumnMapping<HistoryField> {
  const columns = inferColumns(header, HISTORY_RULES);
  const { workoutName, exerciseName } = columns;
  if (workoutName !== undefined || exerciseName === undefined) return columns;

  // Korean has one word for both a workout and an exercise.
  const lastIndex = header.lastIndexOf(header[exerciseName] ?? '');
  if (lastIndex === exerciseName) return columns;
  return { ...columns, workoutName: exerciseName, exerciseName: lastIndex };
}

export function hasRequiredHistoryColumns(columns: ColumnMapping<HistoryField>): boolean {
  const measureColumn = columns.reps ?? columns.seconds ?? columns.distance;
  return ![columns.startedAt, columns.exerciseName, measureColumn].includes(undefined);
}
