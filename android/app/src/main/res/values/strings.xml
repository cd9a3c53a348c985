<resources>
    <string name="app_name">Kitproof</string>
</resources>
