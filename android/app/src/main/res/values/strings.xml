<resources>
    <string name="app_name">Eavemark</string>
</resources>
