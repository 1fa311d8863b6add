<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and above, where a device transfer can ignore allowBackup. See backup_rules.xml. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
