<resources>
    <string name="app_name">Vetiver</string>
</resources>
