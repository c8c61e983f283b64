<!-- API 24 to 27 cannot tell a cloud backup from a phone-to-phone transfer, so nothing is copied. -->
<full-backup-content>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
</full-backup-content>
