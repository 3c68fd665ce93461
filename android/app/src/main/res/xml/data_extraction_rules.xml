<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later: stored data and photos are copied only in a device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="app_webview" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
