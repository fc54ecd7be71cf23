export type NutritionParams = {
  Goals: undefined;
};
