export const CORE_EXERCISES = [
  {
    name: 'Machine crunch',
    machineNumber: 25,
    equipment: 'machine',
    primaryMuscle: 'abs',
    secondaryMuscles: [],
    steps: [
      'Set the seat so that the pivot is level with your navel, and hook your feet in.',
      'Hold the handles loosely.',
      'Breathe out and curl your ribs towards your hips.',
      'Uncurl slowly, stopping before the stack touches down.',
    ],
    attentionPoints: [
      'Round your spine instead of folding at the hips.',
      "Don't pull with your arms.",
    ],
  },
  {
    name: 'Cable crunch',
    machineNumber: 12,
    equipment: 'cable',
    primaryMuscle: 'abs',
    secondaryMuscles: [],
    steps: [
      'Clip a rope to the top pulley and kneel facing it, hands beside your temples.',
      'Breathe out and curl down until your elbows are near your thighs.',
      'Uncurl until you feel your stomach stretch.',
    ],
    attentionPoints: [
      "Keep your hips above your knees; don't sit back on your heels.",
      'Your hands stay by your head throughout.',
    ],
  },
  {
    name: 'Hanging knee raise',
    machineNumber: 14,
    equipment: 'bodyweight',
    primaryMuscle: 'abs',
    secondaryMuscles: ['forearms'],
    steps: [
      'Hang from the bar with straight arms and your legs together.',
      'Draw your knees to your chest and roll your hips up at the top.',
      'Lower slowly until your legs hang still.',
    ],
    attentionPoints: [
      'Let any swing die down before the next rep.',
      "If your hips don't roll up, your hip flexors do most of the work.",
    ],
  },
  {
    name: 'Dead bug',
    machineNumber: null,
    equipment: 'bodyweight',
    primaryMuscle: 'abs',
    secondaryMuscles: [],
    steps: [
      'Lie on your back, arms pointing up and knees bent above your hips.',
      'Press your lower back into the floor.',
      'Breathe out as you lower one arm and the opposite leg.',
      'Return and change sides. Both sides make one rep.',
    ],
    attentionPoints: [
      'Go only as low as you can with your back on the floor.',
      'Take about three seconds for each reach.',
    ],
  },
];
