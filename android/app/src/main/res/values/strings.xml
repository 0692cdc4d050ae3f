<resources>
    <string name="app_name">Portico</string>
</resources>
