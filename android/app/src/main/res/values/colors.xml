<resources>
    <color name="accent">#E53A42</color>
</resources>
