// Records as release 1.1.0 writes them. Add a fixture for a new format; never edit this one.
export const FORMAT_2_VALUES = {
    "mostly-easy:version": "2",
    "mostly-easy:settings":
        '{"targetModel":"polarized","weekStart":"sun","myZones":{"input":{"method":"estimate","ageYears":35,"maxBpm":null,"restingBpm":60},"thresholdsBpm":[136,149,162,174],"overridesRecordedBounds":true},"zoneCheckDismissed":true,"diagnosticsEnabled":true,"onboardingDone":true}',
    "mostly-easy:sync":
        '{"healthAccess":"granted","readableSinceMs":1796700000000,"lastSyncAtMs":1799300000000,"lastListingAtMs":1799310000000,"importGeneration":2,"isReimportPending":true}',
    "mostly-easy:run:A":
        '{"id":"A","sourceId":"","startMs":1799100000000,"endMs":1799103700000,"utcOffsetSec":null,"durationSec":3600,"pauses":[],"distanceM":10250,"avgHr":128,"zoneBoundsBpm":[null,120,140,160,180,200],"heartRate":{"fixedZoneSec":[2400,600,600,0,0]},"readStatus":"complete","importGeneration":0}',
    "mostly-easy:run:B":
        '{"id":"B","sourceId":"com.example.watch","startMs":1799200000000,"endMs":1799201860000,"utcOffsetSec":32400,"durationSec":1800,"pauses":[{"startMs":1799200600000,"endMs":1799200660000}],"distanceM":null,"avgHr":149,"zoneBoundsBpm":[null,120,140,160,180,null],"heartRate":{"minBpm":148,"durationsSec":[1200,0,600],"estimatedSec":1200,"readingIntervalSec":30},"readStatus":"provisional","importGeneration":2}',
    "mostly-easy:run:C":
        '{"id":"C","sourceId":"com.example.watch","startMs":1799250000000,"endMs":1799250600000,"utcOffsetSec":null,"durationSec":600,"pauses":[],"distanceM":null,"avgHr":null,"zoneBoundsBpm":null,"heartRate":{"minBpm":0,"durationsSec":[],"estimatedSec":0,"readingIntervalSec":0},"readStatus":"failed","importGeneration":1}',
    "mostly-easy:annotation:A":
        '{"runId":"A","startMs":1799100000000,"endMs":1799103700000,"note":"Côte \\"raide\\"\\n坂道 007","excluded":true}',
};
