export const CONTINUOUS_SURVEY_NAME = 'Continuous machinery survey';

/** `cycleYear` is the year of the five-year cycle at whose end the item falls due. */
export const MACHINERY_ITEMS = [
  {code: 'ME-101', cycleYear: 1, description: 'Main engine no. 1 cylinder cover, liner and piston'},
  {code: 'AE-201', cycleYear: 1, description: 'No. 1 auxiliary engine, complete'},
  {code: 'PU-301', cycleYear: 1, description: 'No. 1 main sea water cooling pump'},
  {code: 'ME-102', cycleYear: 2, description: 'Main engine no. 2 cylinder cover, liner and piston'},
  {code: 'AC-401', cycleYear: 2, description: 'No. 1 starting air compressor'},
  {code: 'HE-501', cycleYear: 2, description: 'Main lubricating oil cooler'},
  {code: 'ME-103', cycleYear: 3, description: 'Main engine no. 3 cylinder cover, liner and piston'},
  {code: 'ME-120', cycleYear: 3, description: 'Main engine turbocharger'},
  {code: 'SG-601', cycleYear: 3, description: 'Steering gear pumps and actuators'},
  {code: 'ME-104', cycleYear: 4, description: 'Main engine no. 4 cylinder cover, liner and piston'},
  {code: 'AE-202', cycleYear: 4, description: 'No. 2 auxiliary engine, complete'},
  {code: 'PU-310', cycleYear: 4, description: 'Fire and general service pump'},
  {code: 'ME-105', cycleYear: 5, description: 'Main engine no. 5 cylinder cover, liner and piston'},
  {code: 'ME-130', cycleYear: 5, description: 'Thrust bearing and intermediate shaft'},
  {code: 'AR-410', cycleYear: 5, description: 'Starting air receivers and their safety valves'},
];
