function isBodyWeight(value) {
  return isNumber(value, 20, 500);
}

function listFoodValueFields() {
  return ['kcalPer100g', 'proteinPer100g', 'carbsPer100g', 'fatPer100g'];
}

function hasFoodValues(data) {
  return isNumber(data.kcalPer100g, 0, 1000)
    && isNumber(data.proteinPer100g, 0, 100)
    && isNumber(data.carbsPer100g, 0, 100)
    && isNumber(data.fatPer100g, 0, 100);
}

function isGoal(data) {
  return hasRecordFields(data, ['targetWeightKg', 'kcal', 'proteinG', 'carbsG', 'fatG', 'weeklyWorkouts'])
    && (data.targetWeightKg == null || isBodyWeight(data.targetWeightKg))
    && isInteger(data.kcal, 500, 10000)
    && isInteger(data.proteinG, 0, 2000)
    && isInteger(data.carbsG, 0, 2000)
    && isInteger(data.fatG, 0, 2000)
    && isInteger(data.weeklyWorkouts, 0, 28);
}

function isWeightEntry(data) {
  return hasRecordFields(data, ['date', 'kg']) && isLocalDate(data.date) && isBodyWeight(data.kg);
}

function isFood(data) {
  return hasRecordFields(data, listFoodValueFields().concat(['name']))
    && isText(data.name, 1, 60)
    && hasFoodValues(data);
}

function isMealEntry(data) {
  return hasRecordFields(data, listFoodValueFields().concat([
      'date', 'slot', 'foodId', 'grams', 'foodName', 'createdAt'
    ]))
    && isLocalDate(data.date)
    && data.slot in ['breakfast', 'lunch', 'dinner', 'snack']
    && isId(data.foodId)
    && isNumber(data.grams, 1, 5000)
    && isText(data.foodName, 1, 60)
    && isTimestamp(data.createdAt)
    && hasFoodValues(data);
}

// The IDs of goals and weight entries are predictable, so nobody may create one for another user.

match /goals/{userId} {
  allow read: if isRecordOwner();
  allow create, update: if isUser(userId) && isRecordWrite(userId) && isGoal(request.resource.data);
}

match /weightEntries/{entryId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(entryId)
    && entryId.matches(request.auth.uid + '_[0-9-]{10}')
    && (isDeletionMarker(request.resource.data) || isWeightEntry(request.resource.data));
}

match /foods/{foodId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(foodId)
    && (isDeletionMarker(request.resource.data) || isFood(request.resource.data));
}

match /mealEntries/{entryId} {
  allow read: if isRecordOwner();
  allow create, update: if isRecordWrite(entryId)
    && (isDeletionMarker(request.resource.data) || isMealEntry(request.resource.data));
}
