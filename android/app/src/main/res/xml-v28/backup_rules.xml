<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30: stored data and photos are copied only in a device transfer. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
