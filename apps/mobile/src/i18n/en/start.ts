export const start = {
  line: {
    bias: 'Bias',
    biasName: 'Line bias',
    favoured: { pin: 'pin end favoured', boat: 'boat end favoured', square: 'square line' },
    advantage: 'Worth',
    advantageName: 'Gain at the favoured end',
    length: 'on a {{lengthM}} m line',
    distance: 'To line',
    distanceName: 'Distance to line',
    behind: 'behind',
    over: 'OVER',
    early: 'early',
    late: 'late',
    onTime: 'on time',
  },
};
