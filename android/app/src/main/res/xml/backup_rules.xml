<?xml version="1.0" encoding="utf-8"?>
<!-- API 30 and below. A restored copy of the records would clone the license instanceId. -->
<full-backup-content>
    <exclude domain="file" path="mmkv" />
</full-backup-content>
