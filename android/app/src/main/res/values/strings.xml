<resources>
    <string name="app_name">Ferah</string>
</resources>
