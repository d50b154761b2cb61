<resources>
    <string name="app_name">Doorproof</string>
</resources>
