<resources>
    <string name="app_name">Haulbook</string>
</resources>
