<resources>
    <string name="app_name">Chalkmark</string>
</resources>
