import { spanishInjuryNote } from '../src/locales/es/injury-note';

test.each([
  ['Knee', 'Rodilla'],
  ['Illness', 'Enfermedad'],
  ['Rest', 'Descanso'],
  ['Right foot/ankle; sprain', 'Esguince en el pie derecho y el tobillo'],
  ['Knee, ankle, groin', 'Rodilla, tobillo e ingle'],
  ['Bruised ribs', 'Contusión en las costillas'],
  ['Left thigh; cramps', 'Calambres en el muslo izquierdo'],
  ['Right shin; laceration', 'Corte en la espinilla derecha'],
  ['Left ribs; pain', 'Dolor en las costillas izquierdas'],
  ['Right hip flexor; tear', 'Desgarro en el flexor de la cadera derecha'],
  ['Left elbow; ligament sprain', 'Esguince en los ligamentos del codo izquierdo'],
  [
    'Left arm; pain; right hand swelling',
    'Dolor en el brazo izquierdo e inflamación en la mano derecha',
  ],
  ['Left knee; chondromalacia', 'Rodilla izquierda, chondromalacia'],
  ['Expected back after the bye (week 9)', 'Expected back after the bye (week 9)'],
])('"%s" reads "%s" in Spanish', (note, spanish) => {
  expect(spanishInjuryNote(note)).toBe(spanish);
});
