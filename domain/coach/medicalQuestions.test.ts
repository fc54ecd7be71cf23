import { isMedicalQuestion } from './medicalQuestions';

test.each([
  'My knee HURTS when I squat',
  'I get chest pain on long runs',
  'I think I pulled a hamstring',
  'My shoulder is still sore from last month',
  'Can I train with tendinitis?',
  'What should I eat with type 2 diabetes?',
  "I'm pregnant, can I keep lifting?",
  'Is creatine safe with my blood pressure medication?',
  'Me duele la rodilla al correr',
  'Tengo una LESIÓN en el hombro',
  'tengo una lesion en el hombro',
  'Me he hecho daño en la espalda',
  'Me torcí el tobillo ayer',
  '¿Puedo entrenar embarazada?',
  'Me mareo al hacer sentadillas',
])('"%s" is a medical question', (question) => {
  expect(isMedicalQuestion(question)).toBe(true);
});

test.each([
  'Suggest a medicine ball workout',
  'What heart rate should I run at in Spain?',
  'I broke my squat record, what next?',
  'How do I reach my goal with more coaching?',
  'My legs are sore, should I rest today?',
  'Dame una rutina con balón medicinal',
  '¿Qué hago el día de tirón?',
  '¿Cuánto cardio necesito?',
  'Dame una receta alta en proteína',
])('"%s" is not a medical question', (question) => {
  expect(isMedicalQuestion(question)).toBe(false);
});
