<!-- API 31 and later. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- AsyncStorage 3.2 writes to the database domain; its documentation names the file domain. -->
    <device-transfer>
        <include domain="database" path="async-storage" />
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
