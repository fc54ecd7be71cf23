import { useNavigation } from '@react-navigation/native';
import { useExercisePickerStore, type ExerciseRequest } from '@/store/exercisePicker';

export function useExercisePicker(): (request: ExerciseRequest) => void {
  const navigation = useNavigation();
  return function openPicker(request) {
    useExercisePickerStore.setState({ request });
    navigation.navigate('ExercisePicker');
  };
}
