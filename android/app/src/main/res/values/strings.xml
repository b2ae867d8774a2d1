<resources>
    <string name="app_name" translatable="false">Eavemark</string>
    <string name="logo_path" translatable="false">M11,32 L32,14 L53,32 M22.5,41 L29.5,48 L42.5,34</string>
</resources>
