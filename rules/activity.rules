// Rules cannot iterate over a list. Readers validate the items with domain/train/schemas.ts.

function isListOfSize(value, minSize, maxSize) {
  return value is list && value.size() >= minSize && value.size() <= maxSize;
}

// Up to 60 days.
function isDurationSeconds(value) {
  return isInteger(value, 0, 5184000);
}

function isRoutine(data) {
  return hasRecordFields(data, ['name', 'exercises', 'weekdays'])
    && isText(data.name, 1, 60)
    && isListOfSize(data.exercises, 1, 100)
    && isListOfSize(data.weekdays, 0, 7)
    && data.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7]);
}

function isWorkoutLog(data) {
  return hasRecordFields(data, [
      'name', 'sportType', 'routineId', 'startedAt', 'date', 'utcOffsetMinutes', 'durationSeconds',
      'durationMin', 'movingSeconds', 'distanceKm', 'kcal', 'note', 'exercises', 'sets',
      'routeOutline', 'importId'
    ])
    && (data.name == null || isText(data.name, 1, 200))
    && isText(data.sportType, 1, 30)
    && (data.routineId == null || isId(data.routineId))
    && isTimestamp(data.startedAt)
    && isLocalDate(data.date)
    && isInteger(data.utcOffsetMinutes, -840, 840)
    && isDurationSeconds(data.durationSeconds)
    && isInteger(data.durationMin, 0, 86400)
    && (data.movingSeconds == null || isDurationSeconds(data.movingSeconds))
    && (data.distanceKm == null || isNumber(data.distanceKm, 0, 2000))
    && (data.kcal == null || isInteger(data.kcal, 0, 30000))
    && isText(data.note, 0, 5000)
    && isListOfSize(data.exercises, 0, 100)
    && isListOfSize(data.sets, 0, 500)
    && (data.routeOutline == null || isText(data.routeOutline, 0, 4000))
    && (data.importId == null || isId(data.importId));
}

function isCustomExercise(data) {
  return hasRecordFields(data, ['name', 'kind', 'muscles', 'equipment'])
    && isText(data.name, 1, 100)
    && data.kind in ['weighted', 'bodyweight', 'timed', 'distance']
    && isListOfSize(data.muscles, 1, 6)
    && isText(data.equipment, 1, 30);
}

match /routines/{routineId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(routineId)
    && (isDeletionMarker(request.resource.data) || isRoutine(request.resource.data));
}

match /workoutLogs/{logId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(logId)
    && (isDeletionMarker(request.resource.data) || isWorkoutLog(request.resource.data));
}

match /customExercises/{exerciseId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(exerciseId)
    && (isDeletionMarker(request.resource.data) || isCustomExercise(request.resource.data));
}
