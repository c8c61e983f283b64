<!-- API 28 to 30: only the included paths are copied, and only from phone to phone. -->
<full-backup-content>
    <include domain="database" path="async-storage" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="async-storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
