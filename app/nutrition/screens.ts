import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { AddMealScreen } from './AddMealScreen';
import { FoodEditorScreen } from './FoodEditorScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalsScreen } from './GoalsScreen';
import { NewFoodScreen } from './NewFoodScreen';
import type { NutritionParams } from './params';

export const nutritionScreens: ScreenDefinitions<NutritionParams> = {
  AddMeal: { component: AddMealScreen, path: 'nutrition/:date/:slot' },
  NewFood: { component: NewFoodScreen, path: 'nutrition/:date/:slot/new-food' },
  FoodEditor: { component: FoodEditorScreen, path: 'foods/:foodId' },
  Goals: { component: GoalsScreen, path: 'goals' },
  GoalEditor: { component: GoalEditorScreen, path: 'goals/edit' },
};
