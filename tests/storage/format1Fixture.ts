// Records as release 1.0.0 writes them. Add a fixture for a new format; never edit this one.
export const FORMAT_1_VALUES = {
    "mostly-easy:version": "1",
    "mostly-easy:settings":
        '{"targetModel":"polarized","weekStart":"sun","fallbackZoneThresholdsBpm":[114,133,152,171],"diagnosticsEnabled":true,"onboardingDone":true,"healthAccess":"granted","lastSyncAtMs":1799300000000,"reimportRequestedAtMs":1799310000000}',
    "mostly-easy:run:A":
        '{"id":"A","startMs":1799100000000,"endMs":1799103700000,"durationSec":3600,"distanceM":10250,"hasReadError":false,"importedAtMs":1799300000000,"heartRateSec":3600,"avgHr":128,"zoneSec":[2400,600,600,0,0],"zoneBoundsBpm":[null,120,140,160,180,200],"zoneBoundsSource":"workout","hasZoneData":true,"character":"mixed"}',
    "mostly-easy:run:B":
        '{"id":"B","startMs":1799200000000,"endMs":1799201800000,"durationSec":1800,"distanceM":null,"hasReadError":false,"importedAtMs":1799300000000,"heartRateSec":1800,"avgHr":133,"zoneSec":[0,1200,600,0,0],"zoneBoundsBpm":[null,114,133,152,171,null],"zoneBoundsSource":"settings","hasZoneData":true,"character":"moderate"}',
    "mostly-easy:run:C":
        '{"id":"C","startMs":1799250000000,"endMs":1799250600000,"durationSec":600,"distanceM":null,"hasReadError":true,"importedAtMs":1799300000000,"heartRateSec":0,"avgHr":null,"zoneSec":[0,0,0,0,0],"zoneBoundsBpm":null,"zoneBoundsSource":null,"hasZoneData":false,"character":null}',
    "mostly-easy:histogram:B": '{"minBpm":132,"durationsMs":[1200000,0,600000]}',
    "mostly-easy:annotation:A":
        '{"runId":"A","startMs":1799100000000,"endMs":1799103700000,"note":"Côte \\"raide\\"\\n坂道 007","excluded":true,"updatedAtMs":1799305000000}',
};
