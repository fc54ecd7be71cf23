import { inferHistoryColumns } from './columns';

test.each([
  'Fecha,Nombre de la rutina,Duración,Nombre del ejercicio,Orden de las series,Peso,Rep.,Distancia,Segundos,Notas,Notas de la rutina,RPE',
  'Data,Nome do Treino,Duração,Nome do Exercício,Ordem da Série,Peso,Repetições,Distância,Segundos,Anotações,Anotações do treino,PSE',
  'Data,Nome allenamento,Durata,Nome esercizio,Ordine serie,Peso,Ripetizioni,Distanza,Secondi,Note,Note allenamento,RPE',
  'Datum,Naam work-out,Duur,Naam oefening,Setvolgorde,Gewicht,Herh.,Afstand,Seconden,Opmerkingen,Work-outnotities,RPE',
  'Datum,Trainingsname,Dauer,Übungsname,Satzreihenfolge,Gewicht,Wdh.,Distanz,Sekunden,Notizen,Trainingsnotizen,RPE',
  'Дата,Название тренировки,Длительность,Название упражнения,Порядок подходов,Вес,Повт.,Расстояние,Сек.,Заметки,Заметки о тренировке,RPE',
  '日時,トレーニング名,時間,種目名,セット順,ウェイト,回,距離,秒数,メモ,トレーニングメモ,RPE',
  '날짜,워크아웃 이름,기간,운동 이름,세트 순서,체중,회,거리,초,노트,워크아웃 노트,RPE',
  '日期,鍛煉名稱,持續時間,運動名稱,組順序,重量,次數,距離,秒,筆記,鍛煉筆記,RPE',
])('every column of %j is recognized', (header) => {
  expect(inferHistoryColumns(header.split(','))).toEqual({
    startedAt: 0,
    workoutName: 1,
    duration: 2,
    exerciseName: 3,
    setOrder: 4,
    weight: 5,
    reps: 6,
    distance: 7,
    seconds: 8,
    exerciseNote: 9,
    workoutNote: 10,
    rpe: 11,
  });
});

test('of two identical name titles, the first is the workout and the second the exercise', () => {
  expect(inferHistoryColumns(['날짜', '운동 이름', '운동 이름'])).toMatchObject({
    workoutName: 1,
    exerciseName: 2,
  });
});
