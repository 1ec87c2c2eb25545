<resources>
    <string name="app_name">Cityvane</string>
</resources>
